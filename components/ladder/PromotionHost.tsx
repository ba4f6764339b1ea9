export { Announcements as PromotionHost } from './Announcements';
