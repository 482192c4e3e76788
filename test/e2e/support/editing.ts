import { engineSound } from '../../../dev/seed/articles/engineSound';

const GPX =
  '<gpx><trk><trkseg><trkpt lat="39.95" lon="116.05"/><trkpt lat="40.0" lon="116.1"/><trkpt lat="40.05" lon="116.05"/></trkseg></trk></gpx>';

/** Opens a blank entry, has it filled in, saves it, and waits for it in the list. */
async function enter(phone, kind, name, fillIn) {
  await phone.open(`/staff/entries/${kind}`);
  await phone.tap('Add new');
  await fillIn();
  await phone.tap('Save');
  await phone.sees('Saved');
  await phone.fill({ 'Find by name': name });
  await phone.sees(name);
}

export const enterBrand = (phone, name) =>
  enter(phone, 'brand', name, () => phone.fill({ Name: name }));

export const enterModel = (phone, brand, name) =>
  enter(phone, 'model', name, async () => {
    await phone.addPhotos(1);
    await phone.tap('Brand: Choose');
    await phone.choose(brand, 'radio');
    await phone.fill({
      Name: name,
      Aliases: '小钢炮',
      Year: '2020',
      'Suggested price': '2.38万',
      Displacement: '398 cc',
    });
    await phone.pickFiles('Add a sound', [engineSound(2, 'idle')]);
    await phone.sees('Sound 1');
  });

export const enterArticle = (phone, title, status) =>
  enter(phone, 'article', title, async () => {
    await phone.fill({ Title: title, Body: '## First ride\n\nIt **pulls**.' });
    await phone.find('radio', status).click();
  });

export const enterRoute = (phone, name) =>
  enter(phone, 'route', name, async () => {
    await phone.pickFiles('Choose a GPX file', [Buffer.from('not a track')]);
    await phone.sees('holds no GPX track');
    await phone.pickFiles('Choose a GPX file', [Buffer.from(GPX)]);
    await phone.sees('14 km');
    await phone.fill({ Name: name });
    await phone.tap('City: Choose');
    await phone.choose('Beijing');
    await phone.tap('Add: Landmark');
    const landmark = phone.find('group', 'Landmark 1');
    await landmark.getByLabel('Name', { exact: true }).fill('The summit');
    await landmark.getByRole('application').click();
  });

export const enterQuestion = (phone, text) =>
  enter(phone, 'question', text, async () => {
    await phone.find('radio').first().click();
    await phone.fill({ Question: text, Explanation: 'Because.' });
    for (const number of [1, 2])
      await phone
        .find('group', `Option ${number}`)
        .getByLabel('Text', { exact: true })
        .fill(`Answer ${number}`);
    await phone.find('radio', '2').click();
  });

export const enterTip = (phone, title) =>
  enter(phone, 'tip', title, () =>
    phone.fill({ Title: title, Text: 'Look where you want to go.' }),
  );
