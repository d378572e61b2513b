import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Polyline, Text as SvgText } from 'react-native-svg';
import { useTheme } from '../../hooks/theme';
import { useTranslation } from '../../hooks/translation';
import { FONT_FAMILIES } from '../../theme/typography';
import { countDaysBetween } from '../../utils/dates';

const HEIGHT = 128;
const PADDING = { top: 8, right: 6, bottom: 24, left: 42 };

/** Adds each point's horizontal `position` in time, from 0 to 1. */
function positionPoints(points) {
  const countDaysFromStart = ({ date }) => countDaysBetween(points[0].date, date);
  const spanDays = countDaysFromStart(points.at(-1));
  return points.map((point) => ({ ...point, position: countDaysFromStart(point) / spanDays }));
}

/** Labels both ends, and the middle point when it is clear of them. */
function listDateLabels(points) {
  const middlePoint = points[Math.floor((points.length - 1) / 2)];
  const isCentred = Math.abs(middlePoint.position - 0.5) <= 0.1;
  return [
    { ...points[0], anchor: 'start' },
    isCentred && { ...middlePoint, anchor: 'middle' },
    { ...points.at(-1), anchor: 'end' },
  ].filter(Boolean);
}

function Plot({ points, dateStyle, width }) {
  const { colours, accents } = useTheme();
  const { formatDate, formatPercentage } = useTranslation();
  const axisMinimum = points.some((point) => point.percentage < 50) ? 0 : 50;
  const plotHeight = HEIGHT - PADDING.top - PADDING.bottom;
  const getX = (position) => PADDING.left + position * (width - PADDING.left - PADDING.right);
  const getY = (percentage) =>
    PADDING.top + (plotHeight * (100 - percentage)) / (100 - axisMinimum);

  const line = points.map((point) => `${getX(point.position)},${getY(point.percentage)}`).join(' ');
  const area = `${getX(0)},${getY(axisMinimum)} ${line} ${getX(1)},${getY(axisMinimum)}`;
  const font = { fontFamily: FONT_FAMILIES.regular, fontSize: 11, fill: colours.secondary };

  return (
    <Svg width={width} height={HEIGHT}>
      {[axisMinimum, (axisMinimum + 100) / 2, 100].map((tick) => (
        <G key={tick}>
          <Line x1={getX(0)} x2={getX(1)} y1={getY(tick)} y2={getY(tick)} stroke={colours.border} />
          <SvgText x={0} y={getY(tick) + 4} {...font}>
            {formatPercentage(tick)}
          </SvgText>
        </G>
      ))}
      <Polygon points={area} fill={accents.blue.edge} fillOpacity={0.12} />
      <Polyline
        points={line}
        fill="none"
        stroke={colours.link}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={getX(1)} cy={getY(points.at(-1).percentage)} r={4} fill={colours.link} />
      {listDateLabels(points).map(({ date, position, anchor }) => (
        <SvgText key={anchor} x={getX(position)} y={HEIGHT - 4} textAnchor={anchor} {...font}>
          {formatDate(date, dateStyle)}
        </SvgText>
      ))}
    </Svg>
  );
}

/** Draws two or more `points`, each `{ date, percentage }`, in date order. */
export function TrendChart({ points, dateStyle }) {
  const [width, setWidth] = useState(0);
  return (
    <View
      aria-hidden
      style={styles.chart}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && <Plot points={positionPoints(points)} dateStyle={dateStyle} width={width} />}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT, pointerEvents: 'none' } });
