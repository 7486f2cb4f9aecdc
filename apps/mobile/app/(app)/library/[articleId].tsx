export { ArticleScreen as default } from '@/src/features/library/screens/ArticleScreen';
