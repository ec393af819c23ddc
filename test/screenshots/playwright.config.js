import { baseConfig } from '../browser/baseConfig.js';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

export default {
  ...baseConfig,
  projects: VIEWPORTS.flatMap((viewport) =>
    ['light', 'dark'].map((colorScheme) => ({
      name: `${colorScheme}-${viewport.width}`,
      use: { colorScheme, viewport },
    })),
  ),
};
