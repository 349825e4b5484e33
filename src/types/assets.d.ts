declare module "*.ttf" {
  const asset: number;
  export default asset;
}

declare module "*.wav" {
  const asset: number;
  export default asset;
}

declare module "*.bin" {
  const asset: number;
  export default asset;
}
