import { Link } from 'expo-router';
import type { ReactNode } from 'react';
import { type TextStyle, View, type ViewStyle } from 'react-native';
import { Renderer } from 'react-native-marked';

import { preventQuantityBreaks } from '@/src/components/ui/preventQuantityBreaks';
import { Text } from '@/src/components/ui/Text';

import type { BlockStyles } from './markdownStyles';

/** A language model can invent any address, so every other link is shown as plain text. */
const ARTICLE_PATH_PATTERN = /^\/library\/[a-z0-9-]+$/;

/** The base class already shows HTML as literal text. */
export class RestrictedRenderer extends Renderer {
  private readonly styles: BlockStyles;

  constructor(styles: BlockStyles) {
    super();
    this.styles = styles;
  }

  override text(content: string | ReactNode[], style?: TextStyle): ReactNode {
    return super.text([preventQuantityBreaks(content)], style);
  }

  override strong(content: string | ReactNode[], style?: TextStyle): ReactNode {
    return this.text(content, style);
  }

  override image(): ReactNode {
    return null;
  }

  override linkImage(): ReactNode {
    return null;
  }

  override link(children: string | ReactNode[], href: string, style?: TextStyle): ReactNode {
    if (!ARTICLE_PATH_PATTERN.test(href)) return <Text key={this.getKey()}>{children}</Text>;
    return (
      <Link href={href} key={this.getKey()} push style={style}>
        {children}
      </Link>
    );
  }

  override heading(text: string | ReactNode[], style?: TextStyle): ReactNode {
    return (
      <Text key={this.getKey()} role="heading" style={[style, this.styles.heading]}>
        {text}
      </Text>
    );
  }

  override code(text: string): ReactNode {
    return <Text key={this.getKey()}>{text}</Text>;
  }

  override list(
    isOrdered: boolean,
    items: ReactNode[],
    _listStyle?: ViewStyle,
    _textStyle?: TextStyle,
    startNumber = 1,
  ): ReactNode {
    const { stack, listItem, listMarker, cell } = this.styles;
    return (
      <View key={this.getKey()} role="list" style={stack}>
        {items.map((item, index) => (
          <View key={index} role="listitem" style={listItem}>
            <Text aria-hidden={!isOrdered} isSecondary style={listMarker}>
              {isOrdered ? `${startNumber + index}.` : '•'}
            </Text>
            <View style={cell}>{item}</View>
          </View>
        ))}
      </View>
    );
  }

  /** The base class sizes columns by the window, which overflows a card. */
  override table(header: ReactNode[][], rows: ReactNode[][][]): ReactNode {
    return (
      <View key={this.getKey()}>
        {[header, ...rows].map((cells, rowIndex) => (
          <View key={rowIndex} style={this.styles.tableRow}>
            {cells.map((content, columnIndex) => (
              <Text key={columnIndex} style={this.styles.cell}>
                {content}
              </Text>
            ))}
          </View>
        ))}
      </View>
    );
  }
}
