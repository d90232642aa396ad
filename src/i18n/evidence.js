export const evidence = {
  type: { photo: 'Photo', video: 'Video' },
  stage: { before: 'Before', during: 'During', after: 'After' },
  videos: 'Videos',
  today: 'Today',
  show: 'Show',
  marks: { one: '1 mark', other: '%{count} marks' },
  empty: 'No photos yet',
  noMatchesHint: 'Choose All to see everything.',
  selectAll: 'Select all',
  selected: { zero: 'Tap to select', one: '1 selected', other: '%{count} selected' },
  choose: 'Choose evidence',
  older: 'Show older',
  nothingToAttach: 'Take photos in the Capture tab, then attach them here.',
  tooManyChosen: 'A document holds up to %{max} photos and videos; you have chosen %{length}.',
  onlyOwn: 'You can change only the photos and videos that you took.',
  onSentDocument: {
    one: 'This is on %{numbers}, which the client already has, so it cannot be deleted.',
    other:
      'Some of these are on %{numbers}, which the client already has, so they cannot be deleted. Nothing was deleted.',
  },
  notArrived: 'This has not arrived yet from the device that took it.',
};
