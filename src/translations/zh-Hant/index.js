import common from './common.json';
import insights from './insights.json';
import learning from './learning.json';
import legal from './legal.json';
import parent from './parent.json';
import practice from './practice.json';
import tenses from './tenses.json';
import tutor from './tutor.json';

export default {
  ...common,
  ...insights,
  ...learning,
  ...legal,
  ...parent,
  ...practice,
  ...tenses,
  ...tutor,
};
