import { colorsByScheme, toneColors } from "@/constants/theme";

/** WCAG 2 relative luminance of `#RRGGBB`. */
function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = Number.parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textPairs = [
  ...Object.values(toneColors).filter((tone) => tone !== toneColors.overlay),
  { foreground: "onAccent", background: "accent" },
  ...["background", "surface", "surfaceMuted"].flatMap((background) =>
    ["text", "textSecondary", "accent", "highlightText", "warning", "danger", "male", "female"].map(
      (foreground) => ({ foreground, background }),
    ),
  ),
];

it.each(["light", "dark"])("keeps a text contrast of 4.5 in the %s theme", (colorScheme) => {
  const colors = colorsByScheme[colorScheme];

  const weakPairs = textPairs.filter(
    ({ foreground, background }) => calculateContrast(colors[foreground], colors[background]) < 4.5,
  );

  expect(weakPairs).toEqual([]);
});
