import dayjs from 'dayjs';
import React, { useState, type CSSProperties } from 'react';
import type { DatePickerProps } from '../../src/platform';

const DATE_FORMAT = 'YYYY-MM-DD';

const styles = {
  header: { display: 'flex', alignItems: 'center', paddingLeft: 12 },
  title: { flex: 1, fontWeight: 600 },
  grid: {
    display: 'grid',
    gridTemplateColumns: 'repeat(7, 1fr)',
    justifyItems: 'center',
  },
  weekday: { fontSize: 13, padding: 6, opacity: 0.7 },
  button: {
    width: 44,
    height: 44,
    padding: 0,
    border: 0,
    borderRadius: 22,
    background: 'none',
    color: 'inherit',
    font: 'inherit',
  },
} satisfies Record<string, CSSProperties>;

/** Stands in for iOS's inline picker. A day's label is like "January 12, 2027". */
export function MonthPicker(props: DatePickerProps) {
  const { value, minimumDate, maximumDate, accentColor, onChange } = props;
  const [month, setMonth] = useState(() => dayjs(value).startOf('month'));
  const isDark = props.colorScheme === 'dark';
  const containerStyle = {
    color: isDark ? 'white' : 'black',
    font: '17px Inter, system-ui, sans-serif',
  };

  function renderDay(_: unknown, index: number) {
    const day = month.add(index, 'day');
    const date = day.format(DATE_FORMAT);
    const isDisabled =
      date < (minimumDate ?? date) || date > (maximumDate ?? date);
    const style = {
      ...styles.button,
      gridColumn: day.day() || 7,
      opacity: isDisabled ? 0.3 : 1,
      ...(date === value && {
        background: accentColor,
        color: isDark ? 'black' : 'white',
      }),
    };
    return (
      <button
        key={date}
        aria-label={day.format('MMMM D, YYYY')}
        aria-pressed={date === value}
        disabled={isDisabled}
        style={style}
        onClick={() => onChange(date)}
      >
        {day.date()}
      </button>
    );
  }

  return (
    <div
      role="group"
      aria-label={props.accessibilityLabel}
      style={containerStyle}
    >
      <div style={styles.header}>
        <span style={styles.title}>{month.format('MMMM YYYY')}</span>
        <button
          aria-label="Previous month"
          style={styles.button}
          onClick={() => setMonth(month.subtract(1, 'month'))}
        >
          ‹
        </button>
        <button
          aria-label="Next month"
          style={styles.button}
          onClick={() => setMonth(month.add(1, 'month'))}
        >
          ›
        </button>
      </div>
      <div style={styles.grid}>
        {Array.from({ length: 7 }, (_, weekday) => (
          <span key={weekday} style={styles.weekday}>
            {month
              .day(weekday + 1)
              .format('ddd')
              .toUpperCase()}
          </span>
        ))}
        {Array.from({ length: month.daysInMonth() }, renderDay)}
      </div>
    </div>
  );
}
