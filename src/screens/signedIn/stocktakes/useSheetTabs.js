import { useState } from 'react';

const tabsOf = (stocktake, mayCount) => {
  if (stocktake?.status !== 'open') {
    return ['differences', 'counted'];
  }
  const asks = mayCount && stocktake.questions > 0;
  return ['uncounted', 'counted', ...(asks ? ['questions'] : []), 'differences'];
};

/** The sheet's tabs. `reviewTab` is the one to see before posting: any new questions, and then the differences. */
export const useSheetTabs = (stocktake, mayCount) => {
  const [chosen, setChosen] = useState();
  const [seenQuestions, setSeenQuestions] = useState(0);
  const tabs = tabsOf(stocktake, mayCount);
  const tab = tabs.includes(chosen) ? chosen : tabs[0];
  const questions = stocktake?.questions ?? 0;

  if (chosen === 'questions' && tab !== chosen) {
    setChosen('differences');
  }
  if (questions !== seenQuestions && (tab === 'questions' || questions < seenQuestions)) {
    setSeenQuestions(questions);
  }

  return {
    tabs,
    tab,
    setTab: setChosen,
    reviewTab: questions > seenQuestions ? 'questions' : 'differences',
  };
};
