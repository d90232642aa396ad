import fc from 'fast-check';
import sharp from 'sharp';
import { labelFrame, marksSvg } from '#invoicing/annotations.js';
import { editMarks, openEditor, shownMarks } from '../../src/features/evidence/markEditor';
import { ARROW, BOX, LABEL, markColorsAt } from '../support/marks';

const PHONE = { width: 400, height: 300 };
const play = (state, ...actions) => actions.flat().reduce(editMarks, state);
const act = (type, more) => ({ type, ...more });

function touch(tool, [first, ...rest], size = PHONE) {
  const moves = rest.map((spot) => act('move', { spot }));
  return [act('down', { spot: first, size, tool, color: 'red' }), ...moves, act('up')];
}
const drag = (tool, from, to, size) => touch(tool, [from, to], size);
const tap = (tool, spot) => touch(tool, [spot]);

describe('the editor', () => {
  test('saves the same mark whatever the size of the screen', () => {
    const desktop = { width: 1200, height: 900 };
    expect(play(openEditor([]), drag('arrow', [40, 30], [160, 120])).marks).toEqual([ARROW]);
    expect(play(openEditor([]), drag('arrow', [120, 90], [480, 360], desktop)).marks).toEqual([
      ARROW,
    ]);
  });

  test('shows a stroke under the finger, and counts it only once the finger lifts', () => {
    const drawing = play(openEditor([]), drag('arrow', [40, 30], [160, 120]).slice(0, -1));
    expect([shownMarks(drawing), drawing.marks]).toEqual([[ARROW], []]);
  });

  test('takes a wobbling glove for a tap, which selects the nearest mark within reach', () => {
    const start = openEditor([ARROW, BOX]);
    expect(play(start, drag('box', [100, 100], [108, 107]))).toMatchObject({
      marks: [ARROW, BOX],
      selected: 0,
      past: [],
    });
    expect(play(start, tap('select', [280, 120])).selected).toBe(1);
    expect(play(start, tap('select', [40, 280])).selected).toBeNull();
  });

  test('starts a new mark on top of one that is not selected', () => {
    const { marks } = play(openEditor([ARROW]), drag('box', [100, 75], [300, 240]));
    expect(marks).toMatchObject([ARROW, { kind: 'box' }]);
  });

  test('keeps a stroke inside the picture, and ignores one that is wholly beside it', () => {
    const { marks } = play(
      openEditor([]),
      drag('box', [-30, -50], [900, 150]),
      drag('arrow', [20, -90], [20, -10]),
    );
    expect(marks.map(({ points }) => points.flat())).toEqual([[0, 0, 1, 0.5]]);
  });

  test('moves a mark without bending it at the edge, and moves one end of a selected mark', () => {
    const moved = play(openEditor([ARROW]), drag('select', [100, 75], [-500, 105]));
    expect(moved.marks[0].points.flat()).toEqual([0, 0.2, 0.3, 0.5]);
    const stretched = play(moved, drag('arrow', [125, 155], [205, 155]));
    expect(stretched.marks.map(({ points }) => points.flat())).toEqual([[0, 0.2, 0.5, 0.5]]);
  });

  test('adds text where it was tapped, edits it by a second tap, and adds none on Cancel', () => {
    const place = tap('text', [200, 210]);
    expect(play(openEditor([]), place, act('closeLabel')).marks).toEqual([]);
    const typed = (text) => act('saveLabel', { text });
    const { marks } = play(openEditor([]), place, typed('Leak'), place, typed(LABEL.text));
    expect(marks).toEqual([{ ...LABEL, color: 'red' }]);
  });

  test('undoes and redoes any run of edits', () => {
    const spot = fc.tuple(fc.integer({ min: -40, max: 440 }), fc.integer({ min: -40, max: 340 }));
    const step = fc.oneof(
      fc.tuple(fc.constantFrom('arrow', 'box', 'select'), spot, spot).map((args) => drag(...args)),
      spot.map((at) => [...tap('select', at), act('recolor', { color: 'white' })]),
      spot.map((at) => [...tap('select', at), act('remove')]),
    );
    fc.assert(
      fc.property(fc.array(step), (steps) => {
        const end = play(openEditor([ARROW, LABEL]), ...steps);
        const undone = play(
          end,
          end.past.map(() => act('undo')),
        );
        expect(undone.marks).toEqual([ARROW, LABEL]);
        expect(
          play(
            undone,
            steps.map(() => act('redo')),
          ).marks,
        ).toEqual(end.marks);
      }),
      { seed: 2, numRuns: 100 },
    );
  });

  test('appends a label in progress after marks saved by another device', () => {
    const { marks } = play(
      openEditor([ARROW]),
      tap('text', [200, 210]),
      act('applyRemoteMarks', { annotations: [ARROW, BOX] }),
      act('saveLabel', { text: 'Leak' }),
    );
    expect(marks).toMatchObject([ARROW, BOX, { text: 'Leak' }]);
  });

  test('does not undo marks saved by another device', () => {
    const { marks } = play(
      openEditor([]),
      drag('arrow', [40, 30], [160, 120]),
      act('applyRemoteMarks', { annotations: [ARROW, BOX] }),
      act('undo'),
    );
    expect(marks).toEqual([ARROW, BOX]);
  });

  test('takes a 500th mark but not a 501st', () => {
    const full = play(openEditor(Array(499).fill(ARROW)), drag('box', [300, 30], [380, 90]));
    expect(full.marks).toHaveLength(500);
    const over = play(full, drag('box', [300, 200], [380, 280]), tap('text', [20, 280]));
    expect([over.marks, over.label]).toEqual([full.marks, null]);
  });
});

describe('drawing', () => {
  test.each([
    [320, 240],
    [4032, 3024],
    [3024, 4032],
  ])('puts marks at their fractions of a %i × %i picture', async (width, height) => {
    const svg = String(marksSvg([ARROW, BOX, { ...LABEL, text: '.  .' }], width, height));
    const picture = await sharp(Buffer.from(svg))
      .resize(600)
      .flatten({ background: '#777' })
      .toBuffer();
    const spots = [
      [0.25, 0.25],
      [0.5, 0.4],
      [0.7, 0.4],
      [0.5, 0.69],
    ];
    expect(await markColorsAt(picture, spots)).toEqual(['red', 'yellow', null, 'blue']);
  });

  test('keeps all of any label inside any picture', () => {
    const side = fc.integer({ min: 200, max: 9000 });
    const edge = fc.constantFrom(0, 0.5, 1);
    const words = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 60, size: 'max' });
    fc.assert(
      fc.property(side, side, edge, edge, words, (width, height, x, y, text) => {
        const frame = labelFrame({ ...LABEL, points: [[x, y]], text }, width, height);
        expect(frame.lines.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
        expect(Math.min(frame.x, frame.y)).toBeGreaterThanOrEqual(0);
        expect(frame.x + frame.width).toBeLessThan(width + 0.01);
        expect(frame.y + frame.height).toBeLessThan(height + 0.01);
      }),
      { seed: 3, numRuns: 200 },
    );
  });

  test('keeps typed text as text, and skips marks that make no sense', () => {
    const broken = [
      null,
      { kind: 'star' },
      { ...BOX, color: 'constructor' },
      { ...BOX, points: [[0, '"']] },
    ];
    const svg = String(marksSvg([...broken, { ...LABEL, text: '<img onerror=x> 王' }], 400, 300));
    expect(svg).toContain('&lt;img onerror=x&gt; 王');
    expect(String(marksSvg(broken, 400, 300))).toBe('');
  });
});
