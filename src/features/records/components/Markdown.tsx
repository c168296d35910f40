import { decodeHTMLStrict } from 'entities';
import { lexer, type MarkedToken, type Token, type Tokens } from 'marked';
import { Fragment, memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, Text as Span, StyleSheet, View } from 'react-native';
import { isOpenableUrl, useOpenUrl } from '../../../shared/hooks/useOpenUrl';
import { fonts, makeStyles, radius, space } from '../../../shared/theme';
import { Hairline, Text } from '../../../shared/ui';

/** Quotes or lists nested this deep leave no room for words, and far deeper ones overflow the stack. */
const TOO_DEEP = /(>[ \t]*|([*+-]|\d[.)])[ \t]+){10}/;

/** Markdown as native views. HTML stays text, and an image is a link that nothing loads. */
export const Markdown = memo(function Markdown({ text }: { text: string }) {
  return TOO_DEEP.test(text) ? <Text selectable>{text}</Text> : <Blocks tokens={lexer(text)} />;
});

const each = (tokens: Token[], draw: (token: MarkedToken) => ReactNode) =>
  (tokens as MarkedToken[]).map((token, index) => <Fragment key={index}>{draw(token)}</Fragment>);

function Link({ url, children }: { url: string; children: ReactNode }) {
  const styles = useStyles();
  const openUrl = useOpenUrl();
  if (!isOpenableUrl(url)) return children;
  return (
    <Span role="link" style={styles.link} onPress={() => openUrl(url)}>
      {children}
    </Span>
  );
}

function Inline({ tokens }: { tokens: Token[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return each(tokens, token => {
    switch (token.type) {
      case 'strong':
      case 'em':
      case 'del':
        // NetBox strikes out only between `~~`, so `1~24 and 25~48` keeps its tildes.
        if (/^~[^~]/.test(token.raw)) return token.raw;
        return (
          <Span style={styles[token.type]}>
            <Inline tokens={token.tokens} />
          </Span>
        );
      case 'codespan':
        return <Span style={styles.codespan}>{token.text}</Span>;
      case 'link':
        return (
          <Link url={token.href}>
            <Inline tokens={token.tokens} />
          </Link>
        );
      case 'image':
        return (
          <Link url={token.href}>{t('records.image', { name: token.text || token.href })}</Link>
        );
      case 'checkbox':
        return null;
      case 'br':
        return '\n';
      case 'escape':
        return token.text;
      case 'text':
        return token.tokens ? <Inline tokens={token.tokens} /> : decodeHTMLStrict(token.raw);
      default:
        return token.raw;
    }
  });
}

function List({ list }: { list: Tokens.List }) {
  const styles = useStyles();
  return list.items.map((item, index) => {
    const bullet = list.ordered ? `${Number(list.start) + index}.` : '•';
    const box = item.checked ? '☑' : '☐';
    return (
      <View key={index} style={styles.item}>
        <Text tone="muted">{item.task ? box : bullet}</Text>
        <View style={styles.fill}>
          <Blocks tokens={item.tokens} />
        </View>
      </View>
    );
  });
}

function Table({ table }: { table: Tokens.Table }) {
  const styles = useStyles();
  return (
    <ScrollView horizontal tabIndex={0}>
      <View>
        {[table.header, ...table.rows].map((cells, row) => (
          <View key={row} style={styles.tableRow}>
            {cells.map((cell, index) => (
              <Text key={index} style={[styles.cell, cell.header && styles.strong]}>
                <Inline tokens={cell.tokens} />
              </Text>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

function Blocks({ tokens }: { tokens: Token[] }) {
  const styles = useStyles();
  const blocks = each(tokens, token => {
    switch (token.type) {
      case 'space':
      case 'def':
      case 'checkbox':
        return null;
      case 'heading':
        return (
          <Text variant={token.depth <= 2 ? 'heading' : 'strong'} role="heading" selectable>
            <Inline tokens={token.tokens} />
          </Text>
        );
      case 'code':
        return (
          <Text variant="monoCaption" style={styles.code} selectable>
            {token.text}
          </Text>
        );
      case 'blockquote':
        return (
          <View style={styles.quote}>
            <Blocks tokens={token.tokens} />
          </View>
        );
      case 'list':
        return <List list={token} />;
      case 'table':
        return <Table table={token} />;
      case 'hr':
        return <Hairline />;
      default:
        return (
          <Text selectable>
            <Inline tokens={token.type === 'paragraph' ? token.tokens : [token]} />
          </Text>
        );
    }
  });
  return <View style={styles.blocks}>{blocks}</View>;
}

const useStyles = makeStyles(theme => ({
  blocks: { gap: space.sm },
  strong: { fontFamily: fonts.bold },
  em: { fontFamily: fonts.italic },
  del: { textDecorationLine: 'line-through' },
  link: { color: theme.accent, textDecorationLine: 'underline' },
  codespan: { fontFamily: fonts.mono, backgroundColor: theme.inset },
  code: { padding: space.sm, borderRadius: radius.sm, backgroundColor: theme.inset },
  quote: { paddingLeft: space.md, borderLeftWidth: 2, borderColor: theme.line },
  item: { flexDirection: 'row', gap: space.sm },
  fill: { flex: 1 },
  tableRow: {
    flexDirection: 'row',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: theme.line,
  },
  cell: { width: 130, paddingVertical: space.xs, paddingRight: space.md },
}));
