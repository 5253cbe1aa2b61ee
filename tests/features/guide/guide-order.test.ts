import { getGuideWording } from '@/features/guide/guide-order';

it.each([
  ['teardown', 'reverse', 'Put back', 'Back together'],
  ['teardown', 'forward', 'Remove', 'Taken apart'],
  ['build', 'forward', 'Fit', 'Build finished'],
  ['build', 'reverse', 'Remove', 'Taken apart']
] as const)(
  'gives a %s in %s order the headings "%s" and "%s"',
  (direction, order, partsHeading, finishedHeading) => {
    expect(getGuideWording(direction, order)).toEqual({ partsHeading, finishedHeading });
  }
);
