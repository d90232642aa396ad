// The editor of one picture's marks, as a reducer. `marks` changes only when an edit is complete.
import { drawableMarks } from '#invoicing/annotations.js';
import { LIMITS } from '#invoicing/limits.js';
import { sameValue } from '../../shared/db/validate';
import { distance, dragged, handleAt, markAt, pointAt } from './markGeometry';

/** A glove wobbles: a touch that travels less than this many points is a tap. */
const WOBBLE = 14;

export const openEditor = (annotations) => ({
  marks: drawableMarks(annotations),
  past: [],
  future: [],
  selected: null,
  // The finger that is down, with the `mark` that lifting it would put at `index`.
  touch: null,
  // The text `mark` for `index` whose words are being typed.
  label: null,
});

export const isFull = ({ marks }) => marks.length >= LIMITS.marks;

const putAt = (marks, index, mark) => [...marks.slice(0, index), mark, ...marks.slice(index + 1)];

/** The marks as they look now, with the one under the finger. */
export const shownMarks = ({ marks, touch }) =>
  touch?.mark ? putAt(marks, touch.index, touch.mark) : marks;

const edited = (state, marks) => ({
  ...state,
  marks,
  past: [...state.past, state.marks],
  future: [],
  touch: null,
  label: null,
});

function down(state, { spot, size, tool, color }) {
  const { marks, selected } = state;
  const handle = selected === null ? null : handleAt(spot, marks[selected], size);
  const hit = handle === null ? markAt(spot, marks, size) : selected;
  // With a drawing tool only the selected mark moves, so that a new one can start beside another.
  const grabs =
    hit !== null &&
    (hit === selected || tool === 'select' || (tool === 'text' && marks[hit].kind === 'text'));
  const index = grabs ? hit : marks.length;
  return {
    ...state,
    selected: grabs ? hit : null,
    touch: { start: spot, size, tool, color, hit, handle, index, mark: null },
  };
}

function markUnderFinger(state, spot) {
  const { start, size, tool, color, handle, index, mark } = state.touch;
  const grabbed = state.marks[index];
  if (grabbed) {
    const shift = [spot[0] - start[0], spot[1] - start[1]];
    return mark || distance(start, spot) >= WOBBLE ? dragged(grabbed, handle, shift, size) : null;
  }
  if ((tool !== 'arrow' && tool !== 'box') || isFull(state)) return null;
  const [from, to] = [pointAt(start, size), pointAt(spot, size)];
  const length = Math.hypot((to[0] - from[0]) * size.width, (to[1] - from[1]) * size.height);
  return length >= WOBBLE ? { kind: tool, color, points: [from, to] } : null;
}

function up(state) {
  if (!state.touch) return state;
  const { start, size, tool, color, hit, index, mark } = state.touch;
  if (mark) return edited(state, putAt(state.marks, index, mark));
  if (tool !== 'text' || index >= LIMITS.marks) return { ...state, touch: null, selected: hit };
  const blank = { kind: 'text', color, points: [pointAt(start, size)], text: '' };
  return { ...state, touch: null, label: { index, mark: state.marks[index] ?? blank } };
}

function travel(state, from, to) {
  if (!state[from].length) return state;
  return {
    ...state,
    marks: state[from][state[from].length - 1],
    [from]: state[from].slice(0, -1),
    [to]: [...state[to], state.marks],
    selected: null,
    touch: null,
  };
}

/**
 * Replaces `state.marks` with `annotations` saved by another device and clears the history, so that
 * neither the next edit nor Undo overwrites them. A touch or label in progress is kept.
 */
function applyRemoteMarks(state, { annotations }) {
  const next = openEditor(annotations);
  if (sameValue(next.marks, state.marks)) return state;

  function remapIndex(pendingEdit) {
    if (!pendingEdit) return null;
    const index = next.marks.findIndex((mark) => sameValue(mark, state.marks[pendingEdit.index]));
    if (index >= 0) return { ...pendingEdit, index };
    return isFull(next) ? null : { ...pendingEdit, index: next.marks.length };
  }

  const touch = remapIndex(state.touch);
  return { ...next, touch: touch && { ...touch, hit: null }, label: remapIndex(state.label) };
}

const ACTIONS = {
  applyRemoteMarks,
  down,
  move: (state, { spot }) =>
    state.touch
      ? { ...state, touch: { ...state.touch, mark: markUnderFinger(state, spot) } }
      : state,
  up,
  cancelTouch: (state) => ({ ...state, touch: null }),
  undo: (state) => travel(state, 'past', 'future'),
  redo: (state) => travel(state, 'future', 'past'),
  deselect: (state) => ({ ...state, selected: null }),

  recolor(state, { color }) {
    const mark = state.marks[state.selected];
    if (!mark || mark.color === color) return state;
    return edited(state, putAt(state.marks, state.selected, { ...mark, color }));
  },

  remove(state) {
    if (state.selected === null) return state;
    const rest = state.marks.filter((_, index) => index !== state.selected);
    return { ...edited(state, rest), selected: null };
  },

  editLabel: (state) => ({
    ...state,
    label: { index: state.selected, mark: state.marks[state.selected] },
  }),
  saveLabel: (state, { text }) =>
    edited(state, putAt(state.marks, state.label.index, { ...state.label.mark, text })),
  closeLabel: (state) => ({ ...state, label: null }),
};

export const editMarks = (state, action) => ACTIONS[action.type](state, action);
