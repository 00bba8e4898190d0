import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { useReducedMotion } from 'react-native-reanimated';

import { useThemeColors } from '@core/theme';
import { createSplitScale, type Piece, useSplitFormatter } from '@features/pieces';
import { Text, Touchable } from '@shared/components';
import { formatDate, formatShortDate } from '@shared/utils';

import type { Trend } from '../domain/trend';

const CHART_HEIGHT = 184;
const BAR_GAP = 6;
const MAX_BAR_WIDTH = 72;
const MEDIAN_LABEL_HEIGHT = 20;
/** A hexadecimal alpha suffix for a `#RRGGBB` color. */
const UNSELECTED_BAR_ALPHA = '80';

interface TrendBarsProps {
  trend: Trend;
  selectedPiece: Piece;
  onSelect: (piece: Piece) => void;
}

export function TrendBars({ trend, selectedPiece, onSelect }: TrendBarsProps): ReactElement {
  const { pieces, firstPiece, lastPiece, medianSplitTenths } = trend;
  const colors = useThemeColors();
  const formatSplit = useSplitFormatter();
  const isMotionReduced = useReducedMotion();
  const [chartWidth, setChartWidth] = useState(0);
  const getBarRatio = createSplitScale(pieces.map((piece) => piece.splitTenths));
  const medianHeight = getBarRatio(medianSplitTenths) * CHART_HEIGHT;
  const columnWidth = chartWidth / pieces.length;
  const barWidth = Math.min(columnWidth - BAR_GAP, MAX_BAR_WIDTH);
  const spacing = columnWidth - barWidth;

  return (
    <View className="flex-row">
      <View className="flex-1">
        <View
          testID="trend-chart"
          style={{ height: CHART_HEIGHT }}
          onLayout={({ nativeEvent }) => setChartWidth(nativeEvent.layout.width)}
        >
          {chartWidth > 0 && (
            <View aria-hidden className="flex-1 overflow-hidden">
              <BarChart
                data={pieces.map((piece) => ({
                  value: getBarRatio(piece.splitTenths) * CHART_HEIGHT,
                  frontColor: colors.accent + (piece === selectedPiece ? '' : UNSELECTED_BAR_ALPHA),
                }))}
                width={chartWidth}
                height={CHART_HEIGHT}
                maxValue={CHART_HEIGHT}
                barWidth={barWidth}
                spacing={spacing}
                initialSpacing={spacing / 2}
                endSpacing={0}
                barBorderTopLeftRadius={8}
                barBorderTopRightRadius={8}
                hideRules
                hideYAxisText
                yAxisLabelWidth={0}
                yAxisThickness={0}
                yAxisExtraHeight={0}
                xAxisThickness={0}
                disableScroll
                disablePress
                isAnimated={!isMotionReduced}
                animationDuration={350}
                showReferenceLine1
                referenceLine1Position={medianHeight}
                referenceLine1Config={{
                  color: colors.foreground,
                  thickness: 1,
                  width: chartWidth,
                  dashWidth: 3,
                  dashGap: 3,
                }}
              />
            </View>
          )}
          {/* Full-height targets: the chart's own bars have no labels, and short ones are hard to tap. */}
          <View role="radiogroup" aria-label="Splits" className="absolute inset-0 flex-row">
            {pieces.map((piece) => (
              <Touchable
                key={piece.id}
                role="radio"
                aria-checked={piece === selectedPiece}
                aria-label={`${formatSplit(piece.splitTenths)} on ${formatDate(piece.performedAt)}`}
                className="flex-1 rounded-lg active:bg-elevated active:opacity-40"
                onPress={() => onSelect(piece)}
              />
            ))}
          </View>
        </View>
        <View
          className="flex-row justify-between pt-1.5"
          style={{ paddingHorizontal: spacing / 2 }}
        >
          <Text variant="caption" className="text-[12px]">
            {formatShortDate(firstPiece.performedAt)}
          </Text>
          <Text variant="caption" className="text-[12px]">
            {formatShortDate(lastPiece.performedAt)}
          </Text>
        </View>
      </View>
      <View
        aria-hidden
        className="justify-center pl-1.5"
        style={{
          height: MEDIAN_LABEL_HEIGHT,
          marginTop: CHART_HEIGHT - medianHeight - MEDIAN_LABEL_HEIGHT / 2,
        }}
      >
        <Text variant="caption" className="text-[12px]">
          {formatSplit(medianSplitTenths)}
        </Text>
      </View>
    </View>
  );
}
