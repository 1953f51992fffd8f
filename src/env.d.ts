/// <reference types="expo/types" />

declare module '*.png' {
  const assetId: number;
  export default assetId;
}
