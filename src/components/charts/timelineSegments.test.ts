import { getTimelineSegments } from './timelineSegments';

const defaultSpan = {
  startMs: Date.parse('2027-01-14T06:00Z'),
  endMs: Date.parse('2027-01-14T22:00Z'),
};

it('positions an interval within the default span', () => {
  const intervals = [{ in: '2027-01-14T10:00Z', out: '2027-01-14T18:00Z' }];

  expect(getTimelineSegments(intervals, defaultSpan)).toEqual([
    { offset: 0.25, width: 0.5, isUnpaired: false },
  ]);
});

it('extends the span to the end of an overnight interval', () => {
  const intervals = [{ in: '2027-01-15T00:00Z', out: '2027-01-15T06:00Z' }];

  expect(getTimelineSegments(intervals, defaultSpan)).toEqual([
    { offset: 0.75, width: 0.25, isUnpaired: false },
  ]);
});

it('ends the segment of an OUT without an IN at that OUT', () => {
  const intervals = [{ in: null, out: '2027-01-14T14:00Z' }];

  const [segment] = getTimelineSegments(intervals, defaultSpan);

  expect(segment.isUnpaired).toBe(true);
  expect(segment.offset + segment.width).toBeCloseTo(0.5);
});
