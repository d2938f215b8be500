/** Launch parameters for the sample data that most checks start from. */
module.exports = { FIRST_DAY: { scenario: 'firstDay' }, MONTH: { scenario: 'month' } };
