import { palette } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { Row, Stack } from './Layout';
import { Text } from './Text';

const BAR_WIDTH_RATIO = 0.62;
const MIN_BAR_HEIGHT = 3;
const MAX_LABELLED_BARS = 7;

interface Bar {
    label: string;
    value: number;
}

interface BarChartProps {
    /** Oldest first. The last bar is highlighted. */
    bars: readonly Bar[];
    formatValue: (value: number) => string;
    height?: number;
}

function AxisLabels({ bars }: Pick<BarChartProps, 'bars'>): ReactNode {
    const isDense = bars.length > MAX_LABELLED_BARS;
    const labelledBars = isDense ? [bars[0], bars[Math.floor(bars.length / 2)], bars.at(-1)] : bars;
    return (
        <Row gap="none" justify="space-between">
            {labelledBars.map((bar, index) => (
                <Text
                    key={index}
                    flex={!isDense}
                    variant="caption"
                    color="muted"
                    align="center"
                    maxFontSizeMultiplier={1.2}
                >
                    {bar?.label}
                </Text>
            ))}
        </Row>
    );
}

export function BarChart({ bars, formatValue, height = 104 }: BarChartProps): ReactNode {
    const { colors } = useTheme();
    const [width, setWidth] = useState(0);
    const maxValue = Math.max(0, ...bars.map((bar) => bar.value));
    const slotWidth = width / bars.length;
    const barWidth = slotWidth * BAR_WIDTH_RATIO;

    function renderBar({ value }: Bar, index: number): ReactNode {
        const barHeight = value > 0 ? Math.max(MIN_BAR_HEIGHT, (value / maxValue) * height) : MIN_BAR_HEIGHT;
        const fill = index === bars.length - 1 ? palette.gold : palette.brandBright;
        return (
            <Rect
                key={index}
                x={index * slotWidth + (slotWidth - barWidth) / 2}
                y={height - barHeight}
                width={barWidth}
                height={barHeight}
                rx={Math.min(5, barWidth / 2, barHeight / 2)}
                fill={value > 0 ? fill : colors.border}
            />
        );
    }

    return (
        <Stack
            accessible
            role="img"
            aria-label={bars.map((bar) => `${bar.label}: ${formatValue(bar.value)}`).join(', ')}
            gap="xs"
        >
            <Text variant="caption" color="muted">
                {formatValue(maxValue)}
            </Text>
            <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
                <Svg width="100%" height={height}>
                    {[1, height / 2].map((y) => (
                        <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} strokeDasharray="4 4" />
                    ))}
                    {bars.map(renderBar)}
                </Svg>
            </View>
            <AxisLabels bars={bars} />
        </Stack>
    );
}
