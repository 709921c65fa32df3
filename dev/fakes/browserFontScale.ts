import type { ForwardRefRenderFunction } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

type ForwardRefComponent = {
  render: ForwardRefRenderFunction<unknown, TextProps>;
};

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;

  const multiplier = Math.min(
    fontScale,
    props.maxFontSizeMultiplier || Infinity,
  );
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  return {
    ...props,
    style: [
      props.style,
      {
        fontSize: fontSize && fontSize * multiplier,
        lineHeight: lineHeight && lineHeight * multiplier,
      },
    ],
  };
}

/**
 * Imitates a phone's text size setting, which react-native-web lacks. Scaling is
 * linear, as on iOS; Android 14 and later enlarge big text less. Call it before the
 * first render.
 */
export function applyBrowserFontScale(fontScale: number) {
  // Each resize creates a new object, which this first listener sees before any hook.
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale;
  });

  // In react-native-web, both components are made with `forwardRef`.
  for (const component of [
    Text,
    TextInput,
  ] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) =>
      render(scaleTextProps(props, fontScale), ref);
  }
}
