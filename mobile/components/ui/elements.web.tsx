// react-native-web gives every view a gesture responder, a layout observer and a layer of its own. These need none.
import './elements.css';

import type { CSSProperties } from 'react';

import type { BoxProps, TouchableProps, WordsProps } from './elements';

const SAME_IN_A_PAGE = /^(aria-.+|role|style|ref|children|disabled)$/;

function attributesOf<Props extends BoxProps | WordsProps>(props: Props, baseClass: string) {
  const { className = '', testID } = props;
  const attributes: Record<string, unknown> = { className: `${baseClass} ${className}`, 'data-testid': testID };
  for (const name in props) if (SAME_IN_A_PAGE.test(name)) attributes[name] = props[name];
  return attributes;
}

export function Box(props: BoxProps) {
  return <div {...attributesOf(props, 'box')} />;
}

export function Touchable(props: TouchableProps) {
  return <button type="button" {...attributesOf(props, 'box touchable')} onClick={() => props.onPress()} />;
}

function textStyle({ style, numberOfLines }: WordsProps): CSSProperties {
  return {
    fontSize: style?.fontSize,
    lineHeight: style?.lineHeight && `${style.lineHeight}px`,
    textAlign: style?.textAlign,
    direction: style?.writingDirection,
    WebkitLineClamp: numberOfLines,
  };
}

export function Words(props: WordsProps) {
  const { numberOfLines } = props;
  const clamp = numberOfLines === undefined ? '' : numberOfLines === 1 ? 'one-line' : 'few-lines';
  return <span {...attributesOf(props, `words ${clamp}`)} style={textStyle(props)} />;
}
