import breakingNews from './breaking-news.json';

export default [breakingNews];
