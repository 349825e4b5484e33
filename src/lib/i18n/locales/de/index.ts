import arrange from "./arrange.json";
import backup from "./backup.json";
import bazi from "./bazi.json";
import biorhythm from "./biorhythm.json";
import booking from "./booking.json";
import calendar from "./calendar.json";
import common from "./common.json";
import daily from "./daily.json";
import datePlace from "./datePlace.json";
import fields from "./fields.json";
import finder from "./finder.json";
import metronome from "./metronome.json";
import more from "./more.json";
import point from "./point.json";
import records from "./records.json";
import reference from "./reference.json";
import school from "./school.json";
import storage from "./storage.json";
import terms from "./terms.json";
import upgrade from "./upgrade.json";
import yijing from "./yijing.json";

export const de = {
  arrange,
  backup,
  bazi,
  biorhythm,
  booking,
  calendar,
  common,
  daily,
  datePlace,
  fields,
  finder,
  metronome,
  more,
  point,
  records,
  reference,
  school,
  storage,
  terms,
  upgrade,
  yijing,
};
