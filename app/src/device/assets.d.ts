declare module '*.wav' {
  /** An asset id on the phone, and a URL in the browser. */
  const source: number | string;
  export default source;
}
