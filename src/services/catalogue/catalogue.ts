import { openCatalogue } from '../../../domain/catalogue/catalogue';
import { joinParts } from '../../../domain/catalogue/published';
import { keptEdition } from '../firebase/keptEdition';

export const keptCatalogue = keptEdition('catalogue', 'catalogueParts', texts =>
  openCatalogue(joinParts(texts)),
);
