/** The web's second bundle. It is one, since Expo would load at start whatever several have in common. */
export { SheetRehearsal } from "@/components/ui/SheetRehearsal";

/** Rooted above the router's own list of routes, which is how metro.config.js tells the two apart. */
export const routes = require.context("../../..", true, /^\.\/app\/.*\.tsx$/);
