/** Each section's title and body are translated under `legal.<page>.<section>`. */
export const LEGAL_PAGES = {
  disclaimer: { icon: 'medkit', sections: ['guides', 'doctor', 'foodData'] },
  privacy: {
    icon: 'lock-closed',
    sections: ['storage', 'newPhone', 'lookups', 'camera', 'crashes', 'purchases', 'deletion'],
  },
  terms: {
    icon: 'document-text',
    sections: ['use', 'subscription', 'lifetime', 'lapse', 'warranty'],
  },
};
