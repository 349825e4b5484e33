export { CourseVisitSheet as default } from "@/components/finder/course/CourseVisitSheet";
