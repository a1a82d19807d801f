import allStaged from './all-staged.json';

export default [allStaged];
