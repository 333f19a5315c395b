import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../layout/Card';
import { Typography } from './Typography';

/** Keeps the code on one line. */
const maxFontScale = 1.4;

/** A short code or password that somebody reads out or copies. */
export function CodeCard({ code }: { code: string }): ReactElement {
  return (
    <Card>
      <Typography
        selectable
        variant="title"
        align="center"
        maxFontSizeMultiplier={maxFontScale}
        style={styles.code}
      >
        {code}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 1 } });
