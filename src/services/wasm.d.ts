/** On the web, Metro gives an asset's address. */
declare module '*.wasm' {
  const url: string;
  export default url;
}
