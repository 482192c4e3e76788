import type { Area } from '../core/server';
import { takeDueSteps } from '../core/steps';
import { applicationHandlers } from './applications';
import { bookingHandlers, bookingProcess } from './bookings';
import { enquiryHandlers, enquiryProcess } from './enquiries';
import { eraseDealings } from './erasure';
import { offerHandlers } from './offers';
import { followSuspension, savePageHandler } from './pages';

export const merchantsArea: Area = {
  handlers: [
    ...applicationHandlers,
    savePageHandler,
    ...offerHandlers,
    ...enquiryHandlers,
    ...bookingHandlers,
  ],
  jobs: [
    {
      name: 'bookingDeadlines',
      every: 'minute',
      run: server => takeDueSteps(server, bookingProcess),
    },
    {
      name: 'enquiryDeadlines',
      every: 'hour',
      run: server => takeDueSteps(server, enquiryProcess),
    },
  ],
  mediaFields: [
    { collection: 'merchants', field: 'photoUrls', holds: 'many' },
    { collection: 'offers', field: 'photoUrls', holds: 'many' },
    { collection: 'offers', field: 'coverUrl', holds: 'one' },
    { collection: 'merchantApplications', field: 'credentialUrls', holds: 'many' },
    { collection: 'merchantApplications', field: 'page.photoUrls', holds: 'many' },
  ],
  onSuspension: followSuspension,
  erase: eraseDealings,
};
