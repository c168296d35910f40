export const gallery = {
  title: 'Images',
  place: '{{number}} of {{total}}',
  namedPlace: '{{name}}, image {{number}} of {{total}}',
  previous: 'Previous image',
  next: 'Next image',
  pixels: '{{width}} × {{height}} px',
  units: { bytes: '{{amount}} B', kilobytes: '{{amount}} kB', megabytes: '{{amount}} MB' },
  downloading: 'Downloading',
  received: '{{received}} of {{total}}',
  none: {
    title: 'No images',
    advice: 'They may have been removed in NetBox.',
  },
  notStored: {
    title: 'This image is not on this phone',
    advice: 'It loads by itself when the server can be reached.',
  },
  tooLarge: 'This image is larger than {{megabytes}} MB',
  unshowable: {
    title: 'This image cannot be shown',
    advice: 'The file is damaged, or this phone cannot read its format or has no room for it.',
  },
} as const;
