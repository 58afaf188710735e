import {buildForm} from '../testing/buildForm';
import {applyEdit} from './edits';
import {buildTranslationEdit, listMissingTranslations} from './translations';

const DEFINITION = buildForm(
  [
    {
      id: 'Rooms',
      repeat: {itemLabelEn: 'Room', itemLabelEs: ' '},
      fields: [
        {
          id: 'Floor',
          type: 'choice',
          helpEn: 'Look closely',
          options: [{id: 'tile', en: '', es: 'Loseta'}],
        },
      ],
    },
  ],
  {titleEs: '', descriptionEn: 'Every room'},
);

describe('translations', () => {
  it('lists each text that exists in one language only', () => {
    const missing = listMissingTranslations(DEFINITION).map(
      ({language, sourceText}) => `${language} ${sourceText}`,
    );

    expect(missing).toEqual([
      'es Site check',
      'es Every room',
      'es Rooms',
      'es Room',
      'es Floor',
      'es Look closely',
      'en Loseta',
    ]);
  });

  it('fills in every kind of text', () => {
    const translated = listMissingTranslations(DEFINITION).reduce(
      (definition, translation) =>
        applyEdit(
          definition,
          buildTranslationEdit(definition, translation, 'Texto'),
        ),
      DEFINITION,
    );

    expect(listMissingTranslations(translated)).toEqual([]);
  });
});
