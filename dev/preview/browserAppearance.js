/** Applies the theme to the browser's own controls, as `Appearance` does to a device's. */
export const browserAppearance = {
  setColorScheme(scheme) {
    document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
  },
};
