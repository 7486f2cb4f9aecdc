export const vet = {
  call: 'Call vet',
  find: 'Find a vet',
  searchQuery: 'emergency vet',
  notices: {
    emergency: {
      title: 'Call a vet now',
      message: "Don't wait, even if {{name}} seems fine.",
    },
    today: {
      title: 'Talk to a vet today',
      message: "Keep {{name}} resting and on a leash. Don't give painkillers made for people.",
    },
    monitor: {
      title: 'Keep watching for two days',
      message: 'Some problems show late. Call a vet if {{name}} limps, hides or stops eating.',
    },
  },
  phone: {
    title: "Vet's phone number",
    label: 'Phone number',
    hint: 'Everyone in your household can call it with one tap. Leave it empty to remove it.',
    missingForOwner: 'Add it now, so it is one tap away in an emergency',
    missing: 'Not added yet',
  },
} as const;
