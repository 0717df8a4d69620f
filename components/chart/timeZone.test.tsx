/** @jest-environment ./test/torontoEnvironment.js */
import { render, screen } from '@testing-library/react-native';

import { computeChartGeometry } from '@/lib/chart/chartGeometry';
import { buildChart, layOutPlot, PLOT_WIDTH } from '@/test/chartSupport';

import { ChartPlot } from './ChartPlot';

function buildChartOfDates(dates: string[]) {
  const points = dates.map((date) => ({ date, price: 500 }));
  return buildChart(points, { endDate: dates.at(-1) });
}

test("Time zone: a phone in Toronto shows the market's 10 March while its own date is 9 March", async () => {
  const chart = buildChartOfDates(['2027-03-09', '2027-03-10']);

  render(<ChartPlot chart={chart} currency="SAR" targetPrice={null} />);
  await layOutPlot();

  expect(new Date('2027-03-10').getDate()).toBe(9);
  expect(screen.getByText('٥٠٠ ر.س، ١٠ مارس')).toBeOnTheScreen();
});

test("the phone's change to daylight saving time opens no gap", () => {
  const chart = buildChartOfDates(['2027-03-13', '2027-03-14', '2027-03-15']);

  expect(computeChartGeometry(chart, null, PLOT_WIDTH).stepLine.gapPath).toBe('');
});
