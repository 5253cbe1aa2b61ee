import { getGuideWording } from '@/features/guide/guide-order';

it.each([
  ['teardown', 'reverse', 'Put it back together', 'Put back', 'Back together'],
  ['teardown', 'forward', 'Take it apart', 'Remove', 'Taken apart'],
  ['build', 'forward', 'Build it', 'Fit', 'Build finished'],
  ['build', 'reverse', 'Take it apart', 'Remove', 'Taken apart']
] as const)(
  'labels a %s in %s order with "%s", "%s" and "%s"',
  (direction, order, orderCaption, partsHeading, finishedHeading) => {
    expect(getGuideWording(direction, order)).toEqual({
      orderCaption,
      partsHeading,
      finishedHeading
    });
  }
);
