import common from "./common.json";
import terms from "./terms.json";
import calendar from "./calendar.json";
import upgrade from "./upgrade.json";
import storage from "./storage.json";
import daily from "./daily.json";
import finder from "./finder.json";
import datePlace from "./datePlace.json";
import fields from "./fields.json";
import bazi from "./bazi.json";
import records from "./records.json";
import backup from "./backup.json";
import arrange from "./arrange.json";
import reference from "./reference.json";
import biorhythm from "./biorhythm.json";
import yijing from "./yijing.json";
import metronome from "./metronome.json";
import more from "./more.json";

export default {
  common,
  terms,
  calendar,
  upgrade,
  storage,
  daily,
  finder,
  datePlace,
  fields,
  bazi,
  records,
  backup,
  arrange,
  reference,
  biorhythm,
  yijing,
  metronome,
  more,
};
