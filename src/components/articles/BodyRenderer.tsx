import type { ReactNode } from 'react';
import { Linking, Text, View, type ImageStyle, type TextStyle } from 'react-native';
import { Renderer } from 'react-native-marked';
import { isWebLink } from '../../../domain/articles/markdown';
import { parseMediaUrl } from '../../../domain/media/media';
import { space } from '../../constants/theme';
import { showToast } from '../../stores/overlays';
import { errorText } from '../../utils/errorText';
import { Txt } from '../ui';
import { BodyTable } from './BodyTable';
import { Embed } from './Embed';

type Words = string | ReactNode[];

/** Only web links open, and only Hairpin's own public media loads. Raw HTML is drawn as text. */
export class BodyRenderer extends Renderer {
  /** The article's cover stands in for each video until it is played. */
  constructor(private readonly coverUrl: string | null) {
    super();
  }

  override heading(words: Words, _style?: TextStyle, depth = 1): ReactNode {
    return (
      <Txt
        key={this.getKey()}
        role="heading"
        kind={depth <= 2 ? 'subheading' : 'name'}
        style={{ marginTop: space.md }}
      >
        {words}
      </Txt>
    );
  }

  /** A string takes the face of what surrounds it, and a list is a paragraph's words. */
  override text(words: Words): ReactNode {
    return typeof words === 'string' ? (
      <Text key={this.getKey()}>{words}</Text>
    ) : (
      <Txt key={this.getKey()} kind="prose" selectable>
        {words}
      </Txt>
    );
  }

  override list(...list: Parameters<Renderer['list']>): ReactNode {
    return (
      <View key={this.getKey()} style={{ marginVertical: space.sm }}>
        {super.list(...list)}
      </View>
    );
  }

  override link(words: Words, href: string, style?: TextStyle): ReactNode {
    if (!isWebLink(href)) return this.text(words);
    const open = (): void =>
      void Linking.openURL(href).catch((error: unknown) => showToast(errorText(error), 'bad'));
    return (
      <Text key={this.getKey()} role="link" onPress={open} style={style}>
        {words}
      </Text>
    );
  }

  override image(url: string, caption = '', _style?: ImageStyle, kind?: string): ReactNode {
    if (parseMediaUrl(url)?.visibility !== 'public') return this.text([caption]);
    return (
      <Embed key={this.getKey()} url={url} kind={kind} caption={caption} coverUrl={this.coverUrl} />
    );
  }

  override linkImage(_href: string, ...image: Parameters<BodyRenderer['image']>): ReactNode {
    return this.image(...image);
  }

  override table(header: ReactNode[][], rows: ReactNode[][][]): ReactNode {
    const cells = [header, ...rows].map((row, index) =>
      row.map(words => <Txt kind={index === 0 ? 'label' : 'body'}>{words}</Txt>),
    );
    return <BodyTable key={this.getKey()} rows={cells} />;
  }
}
