import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { useMarkdown } from 'react-native-marked';

import { useBlockStyles, useTokenStyles } from './markdownStyles';
import { RestrictedRenderer } from './RestrictedRenderer';

type Props = { text: string };

/** Renders untrusted markdown. It interprets no HTML, loads nothing and links only to articles. */
export function Markdown({ text }: Props): ReactElement {
  const blockStyles = useBlockStyles();
  const renderer = useMemo(() => new RestrictedRenderer(blockStyles), [blockStyles]);
  const blocks = useMarkdown(text, { renderer, styles: useTokenStyles() });
  return <View style={blockStyles.stack}>{blocks}</View>;
}
