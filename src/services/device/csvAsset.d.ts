declare module '*.csv' {
  /** Metro's asset reference, for `Asset.fromModule`. */
  const assetModule: number;
  export default assetModule;
}
