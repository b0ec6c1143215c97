module.exports = function setTimezone() {
  process.env.TZ = 'Europe/London';
};
