export { ChannelList as default } from "@/components/channels/ChannelList";
