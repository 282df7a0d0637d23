export * from "./colors";
export * from "./fonts";
export * from "./illustrations";
export * from "./radii";
export * from "./shadows";
export * from "./sizes";
export * from "./spacing";
export * from "./typography";
