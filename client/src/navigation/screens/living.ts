import { createStackScreen } from "@react-navigation/stack";
import { ArticleScreen } from "@/screens/article/ArticleScreen";
import { EnquiriesScreen } from "@/screens/living/EnquiriesScreen";
import { NewEnquiryScreen } from "@/screens/living/NewEnquiryScreen";
import { ResidenceScreen } from "@/screens/living/ResidenceScreen";

export const livingScreens = {
  Residence: createStackScreen({
    screen: ResidenceScreen,
    linking: "residences/:venueId",
    getId: ({ params }) => params.venueId,
  }),
  NewEnquiry: createStackScreen({
    screen: NewEnquiryScreen,
    linking: "residences/:venueId/enquiry",
    getId: ({ params }) => params.venueId,
  }),
  Enquiries: createStackScreen({ screen: EnquiriesScreen, linking: "enquiries" }),
  Article: createStackScreen({
    screen: ArticleScreen,
    linking: "articles/:articleId",
    getId: ({ params }) => params.articleId,
  }),
};
