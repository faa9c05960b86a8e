declare module '*.wav' {
  /** An asset id on the phone, and a URL in the browser. */
  const source: number | string;
  export default source;
}

// Can go when @lucide/icons ships types for its single-icon modules.
declare module '@lucide/icons/icons/*' {
  const icon: import('@lucide/icons').LucideIconData;
  export default icon;
}
