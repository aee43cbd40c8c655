/** The words that join numbers and names into a readout. */
export const PHRASE_CLIPS = {
  unit_kg: 'ಕೇಜಿ',
  unit_g: 'ಗ್ರಾಂ',
  unit_bag: 'ಚೀಲ',
  unit_acre: 'ಎಕರೆ',
  unit_gunta: 'ಗುಂಟೆ',
  unit_plant: 'ಗಿಡ',

  what_to_buy: 'ಖರೀದಿಸಬೇಕಾದ ಗೊಬ್ಬರ.',
  what_to_buy_per_year: 'ಒಂದು ವರ್ಷಕ್ಕೆ ಖರೀದಿಸಬೇಕಾದ ಗೊಬ್ಬರ.',
  not_needed: 'ಬೇಕಾಗಿಲ್ಲ.',
  buy_loose: 'ಬಿಡಿಯಾಗಿ ಖರೀದಿಸಿದರೆ ಸಾಕು',
  per_plant: 'ಪ್ರತಿ ಗಿಡಕ್ಕೆ',

  when_to_apply: 'ಗೊಬ್ಬರ ಹಾಕುವ ಸಮಯ.',
  at_sowing: 'ಬಿತ್ತನೆ ಅಥವಾ ನಾಟಿ ಮಾಡುವಾಗ',
  at_bahar: 'ಬಹಾರ್ ಆರಂಭದಲ್ಲಿ',
  range_to: 'ರಿಂದ',
  after_days: 'ದಿನಗಳ ನಂತರ',
  in_month: 'ತಿಂಗಳಲ್ಲಿ',

  ordinal_1: 'ಒಂದನೇ',
  ordinal_2: 'ಎರಡನೇ',
  ordinal_3: 'ಮೂರನೇ',
  ordinal_4: 'ನಾಲ್ಕನೇ',
  ordinal_5: 'ಐದನೇ',
  ordinal_6: 'ಆರನೇ',
  ordinal_7: 'ಏಳನೇ',
  ordinal_8: 'ಎಂಟನೇ',
  ordinal_9: 'ಒಂಬತ್ತನೇ',
  ordinal_10: 'ಹತ್ತನೇ',
  ordinal_11: 'ಹನ್ನೊಂದನೇ',
  year: 'ವರ್ಷ',
  year_to: 'ವರ್ಷದಿಂದ',
  year_and_later: 'ವರ್ಷ ಮತ್ತು ನಂತರ',

  not_entered: 'ತುಂಬಿಲ್ಲ.',
};
