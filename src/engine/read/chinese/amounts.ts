/** Patterns for the amounts that ideas give, to be built into larger ones. */

export const NUMBER = '(?:\\d[\\d.]{0,8}[万千百wk]?|[一二两三四五六七八九十百千万几半]{1,6})多?';
export const MONEY = `(?:[¥$]\\d[\\d.]{0,8}|人均(?:不到|只要|才)? ?${NUMBER}(?:元|块钱?)?|${NUMBER} ?(?:元|块钱|块(?:[\\d二三四五六七八九]|一(?=$|[,的]))?|毛钱|rmb|台币))`;
export const DURATION = `(?:${NUMBER}个?多?半?(?:小时|分钟|星期|礼拜|周末|天|周|年|秒)|${NUMBER}个多?半?月)半?`;
