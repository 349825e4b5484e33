import { createStoredStore } from "@/lib/persistence/createStoredStore";
import { GROUP_ORDERS } from "@/lib/persistence/recordTypes";

export const useGroupOrders = createStoredStore(GROUP_ORDERS);
