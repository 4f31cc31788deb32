const SMALLER_IMPORTS = {
  'date-fns': 'date-fns/<function>',
  'lucide-react-native': 'lucide-react-native/icons/<icon>',
  'markdown-it': 'markdown-it/browser',
};

/** Metro bundles all that an entry point reaches, whether it is used or not. */
export const wholeLibraries = Object.entries(SMALLER_IMPORTS).map(([name, smaller]) => ({
  name,
  allowTypeImports: true,
  message: `Import ${smaller}, or unused code goes into the bundle.`,
}));
