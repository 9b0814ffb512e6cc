import { memo, useState, type ReactElement } from 'react';
import { PixelRatio, Platform, ScrollView, StyleSheet, View } from 'react-native';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';
import { FONT_FAMILY, pathOf, type Page, type Step } from '@/core/sheet/page';
import { PALETTES, useColors } from '@/ui/theme';

/** Zoomed in, the small print is about 13 pt. */
const ZOOMED_WIDTH = 1100;
/** Android draws an SVG as one bitmap, and crashes on one over 100 MB. A page this tall takes at most 52. */
const MAX_BITMAP_PIXELS = 4096;

/** How much to enlarge a smaller drawing to reach this size: 1, unless its bitmap would be too large. */
function stretchFor(longSide: number): number {
  return Platform.OS === 'android' ? Math.max(1, (longSide * PixelRatio.get()) / MAX_BITMAP_PIXELS) : 1;
}

const Drawing = memo(function Drawing({ steps }: { steps: Step[] }): ReactElement {
  return (
    <G fontFamily={FONT_FAMILY}>
      {steps.map((step, index) =>
        step.kind === 'text' ? (
          <SvgText
            key={index}
            x={step.x}
            y={step.y}
            fill={step.color}
            fontSize={step.size}
            fontWeight={step.bold ? 'bold' : 'normal'}
          >
            {step.text}
          </SvgText>
        ) : (
          <Path key={index} d={pathOf(step)} fill={step.color} />
        ),
      )}
    </G>
  );
});

/** The page as it will print: on white paper in either theme. */
export function PagePreview({ page, zoomed }: { page: Page; zoomed: boolean }): ReactElement {
  const [fittedWidth, setFittedWidth] = useState(0);
  const width = zoomed ? ZOOMED_WIDTH : fittedWidth;
  const height = (width * page.height) / page.width;
  const stretch = stretchFor(Math.max(width, height));
  return (
    <View style={[styles.paper, { borderColor: useColors().outline }]}>
      <ScrollView
        horizontal
        tabIndex={zoomed ? 0 : -1}
        onLayout={({ nativeEvent }) => setFittedWidth(Math.floor(nativeEvent.layout.width))}
      >
        <View
          accessible
          role="img"
          aria-label={`Preview of ${page.title}. “Read as text” gives its words.`}
          style={[styles.centred, { width, height }]}
        >
          <View style={{ transform: [{ scale: stretch }] }}>
            <Svg
              aria-hidden
              width={width / stretch}
              height={height / stretch}
              viewBox={`0 0 ${page.width} ${page.height}`}
            >
              {width > 0 && <Drawing steps={page.steps} />}
            </Svg>
          </View>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { borderWidth: 1, backgroundColor: PALETTES.light.ground },
  centred: { alignItems: 'center', justifyContent: 'center' },
});
