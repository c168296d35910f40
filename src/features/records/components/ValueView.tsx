import { StyleSheet, View } from 'react-native';
import { kindOf } from '../../../netbox/kinds';
import type { RecordLink, Value } from '../../../netbox/records/model';
import { momentText } from '../../../shared/format';
import { useOpenUrl } from '../../../shared/hooks/useOpenUrl';
import { space, useTheme } from '../../../shared/theme';
import { Icon, Swatch, Tappable, Text, type TextProps } from '../../../shared/ui';
import { useLinks } from '../../../workspace';
import { useCopy } from '../hooks/useCopy';
import { useFirstFew } from '../hooks/useFirstFew';
import { Excerpt } from './Excerpt';
import { Markdown } from './Markdown';

function Links({ links }: { links: RecordLink[] }) {
  const { toRecord } = useLinks();
  const copy = useCopy();
  const { shown, more } = useFirstFew(links);
  return (
    <>
      {shown.map((link, index) => (
        <Tappable
          key={index}
          style={styles.value}
          {...toRecord(link)}
          {...copy.onHold(link.display)}
        >
          <View style={styles.words}>
            {link.host && <Text>{link.host.display}</Text>}
            <Text variant={kindOf(link.type).mono ? 'monoStrong' : 'strong'} tone="accent">
              {link.display}
            </Text>
          </View>
          <Icon name="chevron_right" size={20} />
        </Tappable>
      ))}
      {more}
    </>
  );
}

function External({ text, url }: { text: string; url: string }) {
  const openUrl = useOpenUrl();
  const { accent } = useTheme();
  return (
    <Tappable
      role="link"
      style={styles.value}
      onPress={() => openUrl(url)}
      {...useCopy().onHold(text)}
    >
      <Text tone="accent" style={styles.words}>
        {text}
      </Text>
      <Icon name="open_in_new" size={18} color={accent} />
    </Tappable>
  );
}

interface CopyableProps {
  text: string;
  variant?: TextProps['variant'];
  color?: string;
}

function Copyable({ text, variant, color }: CopyableProps) {
  const copy = useCopy();
  return (
    <Excerpt text={text}>
      {part => (
        <Tappable style={styles.value} {...copy.onTap(text)}>
          {color && <Swatch color={color} />}
          <Text variant={variant} style={styles.words}>
            {part}
          </Text>
        </Tappable>
      )}
    </Excerpt>
  );
}

/** A field's value. A tap opens a link and copies anything else; a long press copies a link. */
export function ValueView({ value }: { value: Value }) {
  switch (value.as) {
    case 'text':
      return <Copyable text={value.text} variant={value.mono ? 'mono' : 'body'} />;
    case 'json':
      return <Copyable text={value.text} variant="monoCaption" />;
    case 'color':
      return <Copyable text={value.text} color={value.color} />;
    case 'moment':
      return <Copyable text={momentText(value.iso)} />;
    case 'links':
      return <Links links={value.links} />;
    case 'external':
      return <External {...value} />;
    case 'remark':
      return (
        <Text tone="muted" style={styles.padded}>
          {value.text}
        </Text>
      );
    case 'markdown':
      return (
        <View style={styles.padded}>
          <Excerpt text={value.text}>{part => <Markdown text={part} />}</Excerpt>
        </View>
      );
  }
}

const padded = { paddingVertical: space.md, paddingLeft: space.lg, paddingRight: space.md };

const styles = StyleSheet.create({
  padded,
  value: { ...padded, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flex: 1 },
});
