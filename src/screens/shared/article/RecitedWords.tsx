import type { ReactNode } from 'react';
import type { ASTNode } from 'react-native-markdown-display';
import { radius, space } from '../../../../libs/common/metrics';
import { themedStyles } from '../../../../libs/common/theme';
import { Column } from '../../../../libs/components';
import { useDeviceSelector } from '../../../../libs/core/deviceStore';
import type { Layer } from '../../../../libs/redux/device/readingSlice';

export const isAll = (type: 'em' | 'strong', spans: ASTNode[]) =>
  spans.every(span => span.type === type || span.type === 'softbreak');

/** Null for a citation, which always shows. */
function layerOf(block: ASTNode): Layer | null {
  const spans = block.children[0]?.children ?? [];
  if (block.type === 'blockquote') {
    return 'original';
  }
  if (isAll('strong', spans)) {
    return null;
  }
  return isAll('em', spans) ? 'transliteration' : 'meaning';
}

/** A prayer's text, set apart from the instructions, without the layers that the reader has hidden. */
export function RecitedWords({ node, blocks }: { node: ASTNode; blocks: ReactNode[] }) {
  const styles = useStyles();
  const hidden = useDeviceSelector(state => state.reading.hidden);
  const layers = node.children.map(layerOf);
  const isHidden = layers.map(layer => layer !== null && hidden.includes(layer));
  // A prayer that is given in one way only must not vanish.
  const hasWordsLeft = layers.some((layer, index) => layer !== null && !isHidden[index]);
  return (
    <Column gap="sm" style={styles.words}>
      {hasWordsLeft ? blocks.filter((_, index) => !isHidden[index]) : blocks}
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  words: {
    backgroundColor: colors.accentTint,
    borderRadius: radius.field,
    padding: space.lg,
    marginHorizontal: -space.sm,
  },
}));
