import { memo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';
import { FONT_FAMILY, pathOf, type Page, type Step } from '@/core/sheet/page';
import { PALETTES, useColors } from '@/ui/theme';

/** Zoomed in, the small print is about 13 pt. Android draws an SVG as one bitmap, so it must not be much wider. */
const ZOOMED_WIDTH = 1100;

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
  return (
    <View style={[styles.paper, { borderColor: useColors().outline }]}>
      <ScrollView
        horizontal
        tabIndex={zoomed ? 0 : -1}
        onLayout={({ nativeEvent }) => setFittedWidth(Math.floor(nativeEvent.layout.width))}
      >
        <View accessible role="img" aria-label={`Preview of ${page.title}. “Read as text” gives its words.`}>
          <Svg
            aria-hidden
            width={width}
            height={(width * page.height) / page.width}
            viewBox={`0 0 ${page.width} ${page.height}`}
          >
            <Drawing steps={page.steps} />
          </Svg>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ paper: { borderWidth: 1, backgroundColor: PALETTES.light.ground } });
