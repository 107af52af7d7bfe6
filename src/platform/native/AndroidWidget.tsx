import React from 'react';
import { FlexWidget, TextWidget } from 'react-native-android-widget';
import { widgetLayout } from '../../theme/widgetTheme';
import type { WidgetContent, WidgetLine, WidgetPalette } from '../widget';

const getLinkProps = (uri: string, accessibilityLabel: string) => ({
  clickAction: 'OPEN_URI',
  clickActionData: { uri },
  accessibilityLabel,
});

interface LineProps {
  line: WidgetLine;
  palette: WidgetPalette;
  maxLines: number;
}

function Line({ line, palette, maxLines }: LineProps) {
  const { markerSize, bulletSize, gap, bodySize } = widgetLayout;
  const size = line.marker === 'highlight' ? bulletSize : markerSize;
  const color =
    line.marker === 'urgentTask' ? palette.urgent : palette.mutedText;
  const rowStyle = {
    width: 'match_parent',
    flexDirection: 'row',
    alignItems: 'center',
    flexGap: gap,
  } as const;
  const markerStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    ...(line.marker === 'highlight'
      ? { backgroundColor: color }
      : { borderColor: color, borderWidth: widgetLayout.markerBorderWidth }),
  };
  const textStyle = { color: palette.text, fontSize: bodySize };
  return (
    <FlexWidget {...getLinkProps(line.url, line.text)} style={rowStyle}>
      <FlexWidget style={markerStyle} />
      <TextWidget
        text={line.text}
        maxLines={maxLines}
        truncate="END"
        style={textStyle}
      />
    </FlexWidget>
  );
}

interface Props {
  content: WidgetContent;
  palette: WidgetPalette;
  isSmall: boolean;
}

/** The library calls these components itself: they cannot use hooks or fragments. */
export function AndroidWidget({ content, palette, isSmall }: Props) {
  const { heading, count, lines, message, url } = content;
  const { padding, radius, gap, bodySize, countSize } = widgetLayout;
  const styles = {
    container: {
      width: 'match_parent',
      height: 'match_parent',
      padding,
      borderRadius: radius,
      backgroundColor: palette.background,
      justifyContent: isSmall ? 'space-between' : 'flex-start',
      flexGap: isSmall ? undefined : gap,
    },
    header: {
      width: 'match_parent',
      flexDirection: isSmall ? 'column' : 'row',
      justifyContent: isSmall ? 'flex-start' : 'space-between',
    },
    heading: { color: palette.text, fontSize: bodySize, fontWeight: '700' },
    count: {
      color: palette.text,
      fontSize: isSmall ? countSize : bodySize,
      fontWeight: '700',
    },
    message: { color: palette.mutedText, fontSize: bodySize },
  } as const;
  const description = [heading, count, lines[0]?.text ?? message].join(' ');

  return (
    <FlexWidget {...getLinkProps(url, description)} style={styles.container}>
      <FlexWidget style={styles.header}>
        <TextWidget text={heading} maxLines={1} style={styles.heading} />
        <TextWidget text={count} style={styles.count} />
      </FlexWidget>
      {lines.length === 0 ? (
        <TextWidget text={message} style={styles.message} />
      ) : (
        lines.map((line, index) => (
          <Line
            key={index}
            line={line}
            palette={palette}
            maxLines={isSmall ? 2 : 1}
          />
        ))
      )}
    </FlexWidget>
  );
}
