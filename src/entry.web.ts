import "@/lib/device/webFonts";
import "expo-router/entry";
