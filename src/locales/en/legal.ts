export const legal = {
  effective: 'In force from {{date}}',
  terms: {
    title: 'Terms of use',
    clauses: {
      service: {
        heading: 'What Hairpin is',
        text: 'Hairpin helps riders choose, buy, sell, service and ride motorcycles. Anyone may browse. To publish, trade or book you need an account, and must be 18 or older.',
      },
      account: {
        heading: 'Your account',
        text: 'Keep your password and codes to yourself; we never ask for them. You answer for what is done with your account, and can delete it in Settings.',
      },
      content: {
        heading: 'What you publish',
        text: 'It stays yours, and you let us show it in Hairpin. Publish only what is true and yours to publish. We remove what is unlawful, fraudulent or abusive, or urges dangerous riding. We may suspend the account, and will say why.',
      },
      figures: {
        heading: 'Prices and figures',
        text: 'Specifications, owners’ prices and the calculator are guidance, not offers. Check with the dealer and your vehicle office before you buy.',
      },
      trades: {
        heading: 'Trades and bookings',
        text: 'A used-bike sale or a merchant’s service is an agreement between you and the other party. Each order shows its deadlines and refund rules. Money paid outside Hairpin is not protected.',
      },
      safety: {
        heading: 'Riding safely',
        text: 'Hold the right licence, wear a helmet, and follow traffic law and local motorcycle restrictions. Never handle your phone while you ride.',
      },
    },
  },
  privacy: {
    title: 'Privacy notice',
    clauses: {
      held: {
        heading: 'What we hold',
        text: 'Your e-mail or mobile number, name and city, and what you publish, save, order and record. To count views and stop abuse we also keep one-way digests of your account, install and network address, for about 35 days at most.',
      },
      seen: {
        heading: 'Who sees it',
        text: 'Your name, photo, city, bikes, the circles and group rides that you join, and what you publish are public. So is your total distance, unless you leave the leaderboard. Contact details, addresses and papers are seen only by the party that they concern and by staff. We sell none of it.',
      },
      location: {
        heading: 'Location and photos',
        text: 'Your position is used only when you look nearby, check in or record a ride, and only you see your tracks. We strip the place and camera details from every photo.',
      },
      where: {
        heading: 'Where it is kept',
        text: 'On Google Firebase servers outside mainland China. Codes and urgent notices pass through a mail or SMS provider.',
      },
      rights: {
        heading: 'Your choices',
        text: 'You can change your profile, delete what you published, switch off notifications or delete your account. Deleting it removes everything of yours, and completed orders stay without your name.',
      },
    },
  },
};
